"""The recogniser, which reads one row, and its training batches."""

from random import Random

import numpy as np
import torch
from torch import nn
from torch.utils.data import Dataset

from fonts import FontLibrary, Ink
from network import Batch, Network, create_convolution
from row_image import render_row
from row_text import ALPHABET, TextGenerator, create_label

FEATURE_COUNT = 192
HIDDEN_SIZE = 128

# The rows of a batch have one width, so none is padded, and every batch has about the same cost.
ROW_WIDTHS = [32, 64, 128, 192, 256, 320, 448]
ROW_WIDTH_WEIGHTS = [1, 5, 12, 25, 30, 17, 10]
BATCH_COLUMN_COUNT = 7168
# Per character. A row with this loss has half the weight of a legible one.
ILLEGIBLE_LOSS = 0.4


class ResidualConvolution(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.convolution = create_convolution(channel_count, channel_count)

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        update: torch.Tensor = self.convolution(features)
        return features + update


class Recognizer(Network):
    """Returns log probabilities as [width / 4, image, class]. Class 0 is the CTC blank, and `ALPHABET` follows."""

    def __init__(self) -> None:
        super().__init__()
        self.dynamic_axes = {3: "width"}
        self.convolutions = nn.Sequential(
            create_convolution(1, 16, (2, 1)),
            create_convolution(16, 48, (2, 2)),
            create_convolution(48, 64, (1, 2)),
            create_convolution(64, 96, (2, 1)),
            ResidualConvolution(96),
            create_convolution(96, FEATURE_COUNT, kernel=(4, 1), padding=(0, 0)),
        )
        self.lstm = nn.LSTM(FEATURE_COUNT, HIDDEN_SIZE, bidirectional=True)
        self.classifier = nn.Linear(2 * HIDDEN_SIZE + FEATURE_COUNT, len(ALPHABET) + 1)

    def forward(self, images: torch.Tensor) -> torch.Tensor:
        centered = images - images.mean((2, 3), keepdim=True)
        normalized = centered / (centered.square().mean((2, 3), keepdim=True) + 4).sqrt()
        features = self.convolutions(normalized).squeeze(2).permute(2, 0, 1).contiguous()
        context, _ = self.lstm(features)
        return torch.log_softmax(self.classifier(torch.cat([context, features], 2)), 2)

    def compute_loss(self, batch: Batch) -> torch.Tensor:
        """Returns the CTC loss per character, compressed so that illegible rows do not dominate the gradient."""
        images, classes, label_lengths = batch
        output = self(images)
        output_lengths = torch.full_like(label_lengths, len(output))
        losses = nn.functional.ctc_loss(
            output, classes, output_lengths, label_lengths, reduction="none", zero_infinity=True
        )
        scales = ILLEGIBLE_LOSS * label_lengths.clamp(min=10)
        return (scales * torch.log1p(losses / scales)).sum() / len(classes)

    def list_hidden_matrices(self) -> list[nn.Parameter]:
        return [weight for weight in [*self.convolutions[1:].parameters(), *self.lstm.parameters()] if weight.ndim > 1]


class RowBatches(Dataset[Batch]):
    """Each batch is a function of the seed and its index alone."""

    def __init__(self, text_generator: TextGenerator, font_library: FontLibrary, seed: int) -> None:
        self.text_generator = text_generator
        self.font_library = font_library
        self.seed = seed

    def generate_sample(self, random: Random, width: int) -> tuple[Ink, str]:
        """Rules and upside-down rows have an empty label. The wide pitches are those of double-width print."""
        pitch = random.uniform(8.6, 12.5) if random.random() < 0.85 else random.uniform(12.5, 26)
        length = max(1, int(width / pitch) - 1)
        if random.random() < 0.008:
            return render_row(random, self.font_library, random.choice("-=_*") * (length + 2), width), ""
        text = self.text_generator.generate_text(random, length)
        image = render_row(random, self.font_library, text, width)
        if length > 10 and random.random() < 0.015:
            return image[::-1, ::-1], ""
        return image, create_label(text)

    def __getitem__(self, index: int) -> Batch:
        random = Random(f"{self.seed}/{index}")
        [width] = random.choices(ROW_WIDTHS, ROW_WIDTH_WEIGHTS)
        samples = [self.generate_sample(random, width) for _ in range(BATCH_COLUMN_COUNT // width)]
        return [
            torch.from_numpy(np.stack([image for image, _ in samples])).unsqueeze(1),
            torch.tensor([ALPHABET.index(character) + 1 for _, label in samples for character in label]),
            torch.tensor([len(label) for _, label in samples]),
        ]
