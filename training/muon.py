"""Muon, in single precision and for convolutions too. `torch.optim.Muon` needs bfloat16, which most processors emulate."""

import torch

MOMENTUM = 0.92
WEIGHT_DECAY = 0.05


def orthogonalize_matrix(matrix: torch.Tensor) -> torch.Tensor:
    """Brings the singular values near 1 by a quintic Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    matrix = matrix / (matrix.square().sum().sqrt() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        polynomial = torch.addmm(gram, gram, gram, beta=-4.775, alpha=2.0315)
        matrix = torch.addmm(matrix, polynomial, matrix, beta=3.4445)
    return matrix


class Muon:
    def __init__(self, weights: list[torch.nn.Parameter]) -> None:
        self.weights = weights
        self.velocities = [torch.zeros_like(weight) for weight in weights]

    def update_weights(self, learning_rate: float) -> None:
        """The update is scaled to the size of AdamW's, so that both take the same `learning_rate`."""
        for weight, velocity in zip(self.weights, self.velocities, strict=True):
            assert weight.grad is not None
            velocity.lerp_(weight.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(weight.grad.lerp(velocity, MOMENTUM).flatten(1))
            weight.data.mul_(1 - learning_rate * WEIGHT_DECAY)
            weight.data.add_(update.reshape(weight.shape), alpha=-learning_rate * 0.2 * max(update.shape) ** 0.5)
