"""What the trainer needs of a model."""

from abc import ABC, abstractmethod
from pathlib import Path

import torch
from torch import nn

Batch = list[torch.Tensor]


class Network(nn.Module, ABC):
    """Takes grey levels from 0 to 255, as [image, 1, height, width]."""

    # The names of the input's axes that vary in the exported model, by index.
    dynamic_axes: dict[int, str]

    @abstractmethod
    def compute_loss(self, batch: Batch) -> torch.Tensor: ...

    @abstractmethod
    def list_hidden_matrices(self) -> list[nn.Parameter]: ...

    def export_onnx(self, path: Path) -> None:
        torch.onnx.export(
            self,
            (torch.zeros(1, 1, 32, 64),),
            path,
            input_names=["image"],
            output_names=["output"],
            dynamic_axes={"image": self.dynamic_axes},
            dynamo=False,
        )


def create_convolution(
    input_count: int,
    output_count: int,
    stride: tuple[int, int] = (1, 1),
    kernel: tuple[int, int] = (3, 3),
    padding: tuple[int, int] = (1, 1),
) -> nn.Module:
    convolution = nn.Conv2d(input_count, output_count, kernel, stride, padding, bias=False)
    convolution.weight.data = convolution.weight.data.to(memory_format=torch.channels_last)
    return nn.Sequential(convolution, nn.BatchNorm2d(output_count, momentum=0.02), nn.ReLU(inplace=True))
