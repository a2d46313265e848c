"""Trains a model on generated images and exports it as ONNX. A run resumes from its checkpoint."""

import argparse
import copy
import tempfile
import time
from pathlib import Path

import cv2
import torch
from torch import distributed
from torch.utils.data import Dataset

from detector import Detector, PageBatches
from fonts import load_font_library
from muon import Muon
from network import Batch, Network
from recognizer import Recognizer, RowBatches
from row_text import TextGenerator

REPOSITORY_DIRECTORY = Path(__file__).parent.parent
STEP_COUNTS = {"recognizer": 23_000, "detector": 4_500}
PEAK_LEARNING_RATE = 0.004
WARMUP_STEP_COUNT = 60
DECAY_SHARE = 0.7
AVERAGING_RATE = 0.005
CHECKPOINT_INTERVAL = 250
# Each takes one batch a step. Threads scale worse on operations this small.
PROCESS_COUNT = 2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", choices=STEP_COUNTS)
    parser.add_argument("corpus", type=Path, help="TSV with a header row and product descriptions in its first column")
    parser.add_argument("--step-count", type=int)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--checkpoint-directory", type=Path, default=REPOSITORY_DIRECTORY / ".cache")
    parser.add_argument("--output-directory", type=Path, default=REPOSITORY_DIRECTORY / "functions/models")
    return parser.parse_args()


def compute_learning_rate(step: int, step_count: int) -> float:
    return PEAK_LEARNING_RATE * min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / step_count) / DECAY_SHARE)


def update_average(average: Network, model: Network) -> None:
    for average_tensor, tensor in zip(average.state_dict().values(), model.state_dict().values(), strict=True):
        if tensor.is_floating_point():
            average_tensor.lerp_(tensor, AVERAGING_RATE)


def train_model(
    model: Network, batches: Dataset[Batch], step_count: int, checkpoint_path: Path, onnx_path: Path
) -> None:
    """Exports the moving average of the weights at each checkpoint, so that an unfinished run is usable."""
    average = copy.deepcopy(model).eval()
    muon = Muon(model.list_hidden_matrices())
    other_weights = [weight for weight in model.parameters() if weight not in set(muon.weights)]
    adam = torch.optim.AdamW(other_weights, betas=(0.9, 0.98))
    first_step = 0
    if checkpoint_path.exists():
        first_step, model_state, average_state, adam_state, muon.velocities = torch.load(checkpoint_path)
        model.load_state_dict(model_state)
        average.load_state_dict(average_state)
        adam.load_state_dict(adam_state)

    rank = distributed.get_rank()
    losses: list[float] = []
    for step in range(first_step, step_count):
        loss = model.compute_loss(batches[step * PROCESS_COUNT + rank])
        model.zero_grad()
        (loss / PROCESS_COUNT).backward()
        for weight in model.parameters():
            distributed.all_reduce(weight.grad)
        torch.nn.utils.clip_grad_norm_(model.parameters(), 1)
        learning_rate = compute_learning_rate(step, step_count)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        muon.update_weights(learning_rate)
        update_average(average, model)
        losses.append(loss.item())
        if rank == 0 and ((step + 1) % CHECKPOINT_INTERVAL == 0 or step + 1 == step_count):
            print(f"{time.strftime('%X')} step {step + 1} loss {sum(losses) / len(losses):.4f}", flush=True)
            losses.clear()
            states = (step + 1, model.state_dict(), average.state_dict(), adam.state_dict(), muon.velocities)
            torch.save(states, checkpoint_path)
            average.export_onnx(onnx_path)


def run_process(rank: int, arguments: argparse.Namespace, rendezvous_path: Path) -> None:
    distributed.init_process_group("gloo", rendezvous_path.as_uri(), rank=rank, world_size=PROCESS_COUNT)
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    sources = (TextGenerator(arguments.corpus), load_font_library(), arguments.seed)
    is_detector = arguments.model == "detector"
    train_model(
        Detector() if is_detector else Recognizer(),
        PageBatches(*sources) if is_detector else RowBatches(*sources),
        arguments.step_count or STEP_COUNTS[arguments.model],
        arguments.checkpoint_directory / f"{arguments.model}.pt",
        arguments.output_directory / f"{arguments.model}.onnx",
    )


def main() -> None:
    arguments = parse_arguments()
    arguments.checkpoint_directory.mkdir(exist_ok=True)
    with tempfile.TemporaryDirectory() as directory:
        torch.multiprocessing.spawn(run_process, (arguments, Path(directory) / "rendezvous"), PROCESS_COUNT)


if __name__ == "__main__":
    main()
