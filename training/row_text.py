"""Generates the text of receipt rows. Amounts and codes are random, so that the model cannot learn to infer a digit."""

import re
import string
import unicodedata
from pathlib import Path
from random import Random

from fonts import CHARACTERS

ALPHABET = "".join(map(chr, range(32, 96))) + "|"

TRAINING_DIRECTORY = Path(__file__).parent
VOCABULARY_DIRECTORY = TRAINING_DIRECTORY.parent / "domain/src/products/vocabulary"
WORD_LIST_PATH = Path("/usr/share/dict/brazilian")


def remove_accents(text: str) -> str:
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()


def create_label(text: str) -> str:
    return " ".join(remove_accents(text).upper().split())


def is_printable(text: str) -> bool:
    return set(text + text.upper()) <= set(CHARACTERS) and set(create_label(text)) <= set(ALPHABET)


def read_vocabulary(file_pattern: str) -> list[str]:
    """Returns the entries in the string literals of the matching TypeScript files."""
    source = "".join(path.read_text() for path in sorted(VOCABULARY_DIRECTORY.glob(file_pattern)))
    code = re.sub(r"/\*.*?\*/|//.*?\n|import .*?;", "", source, flags=re.DOTALL)
    literals = ",".join(re.findall(r'[`"]([^`"]*)[`"]', code)).replace("/a", "")
    return [entry.strip() for entry in re.split(r"[,|();=\n]", literals) if entry.strip()]


def read_grammar() -> dict[str, list[str]]:
    sections = re.split(r"^\[(\w+)\]$", (TRAINING_DIRECTORY / "grammar.txt").read_text(), flags=re.MULTILINE)
    return {name: re.split(r" ; |\n", body.strip()) for name, body in zip(sections[1::2], sections[2::2], strict=True)}


class TextGenerator:
    """Expands the rules of grammar.txt."""

    def __init__(self, corpus_path: Path) -> None:
        words = WORD_LIST_PATH.read_text().split()
        word_lists = {
            "corpus": [line.split("\t")[0] for line in corpus_path.read_text().splitlines()[1:]],
            "kind": read_vocabulary("*food-kinds.ts"),
            "brand": read_vocabulary("*brands.ts"),
            "descriptor": read_vocabulary("descriptors.ts"),
            "abbreviation": re.findall(r"(\w+)=", (VOCABULARY_DIRECTORY / "abbreviations.ts").read_text()),
            "word": [word for word in words if len(word) < 10],
            "proper": [word for word in words if word[0].isupper()],
        }
        self.word_lists = {name: list(filter(is_printable, entries)) for name, entries in word_lists.items()}
        self.grammar = read_grammar()

    def expand_symbol(self, random: Random, symbol: str) -> str:
        match symbol:
            case "#":
                return random.choice(string.digits)
            case "@":
                return random.choice(string.ascii_uppercase)
            case "_":
                return " " * random.choice([1, 1, 1, 1, 2, 2, 3, 4, 6])
            case "<hash>":
                return "#"
            case "<any>":
                return random.choice(ALPHABET)
            case "<description>":
                return self.generate_description(random)
        name = symbol[1:-1]
        if name in self.word_lists:
            return random.choice(self.word_lists[name])
        template = random.choice(self.grammar[name])
        return re.sub(r"<\w+>|[#@_]", lambda match: self.expand_symbol(random, match[0]), template)

    def generate_description(self, random: Random) -> str:
        """Abbreviates and truncates a product's name as points of sale do."""
        name = self.expand_symbol(random, "<product>")
        if random.random() < 0.15:
            name = re.sub(r"\d", lambda _: random.choice(string.digits), name)
        abbreviation_rate = random.choice([0, 0.3, 0.6])
        separator = random.choice([" "] * 8 + [".", ". "])
        words = [
            abbreviate_word(random, word) + separator
            if word.isalpha() and len(word) > 4 and random.random() < abbreviation_rate
            else word + " "
            for word in name.split()
        ]
        description = "".join(words)[: random.randint(14, 40)].strip()
        return description.upper() if random.random() < 0.85 else description.title()

    def generate_row(self, random: Random) -> str:
        text = self.expand_symbol(random, "<row>")
        if random.random() < 0.7:
            text = remove_accents(text)
        return text.upper() if random.random() < 0.5 else text

    def generate_text(self, random: Random, max_length: int) -> str:
        """Returns a window of at most `max_length` characters, and nearly that many, that starts with a word."""
        text = self.generate_row(random)
        while len(text) < max_length:
            text += self.expand_symbol(random, "_") + self.generate_row(random)
        starts = [match.start() for match in re.finditer(r"\S+", text) if match.start() <= len(text) - max_length + 3]
        text = text[random.choice(starts) :]
        word_end = text.rfind(" ", int(0.75 * max_length), max_length + 1)
        return text[: word_end if word_end > 0 else max_length].strip()


def abbreviate_word(random: Random, word: str) -> str:
    if random.random() < 0.15:
        return (word[0] + re.sub("[aeiou]", "", word[1:-1], flags=re.IGNORECASE))[:3] + word[-1]
    return word[: random.choice([1, 2, 3, 3, 3, 4, 4, 4, 5, 5, 6])]
