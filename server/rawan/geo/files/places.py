"""The `places.csv` file, which operators edit in a spreadsheet."""

import csv
from collections.abc import Iterable
from dataclasses import asdict, dataclass, fields
from pathlib import Path

from pydantic import TypeAdapter

from rawan.core.text import clean_text
from rawan.core.translations import Locale
from rawan.geo.errors import RegionFileError
from rawan.geo.files.validation import validate_record
from rawan.geo.schemas import Latitude, Longitude

PLACES_FILE_NAME = "places.csv"
NAME_SEPARATOR = "|"
SAVE_INSTRUCTION = 'save the file as "CSV UTF-8 (comma delimited)"'


@dataclass(frozen=True, slots=True)
class PlaceRecord:
    name_en: str
    name_ur: str
    name_ps: str
    alternate_names: tuple[str, ...]
    kind: str
    district: str
    lat: Latitude
    lng: Longitude

    def __post_init__(self) -> None:
        if not self.primary_names:
            raise ValueError("name_en, name_ur and name_ps are all empty")

    @property
    def primary_names(self) -> list[str]:
        return [name for name in (self.name_en, self.name_ur, self.name_ps) if name]

    @property
    def all_names(self) -> list[str]:
        return [*self.primary_names, *self.alternate_names]

    def get_name(self, locale: Locale) -> str:
        """Urdu and Pashto share a script, so each falls back to the other before English."""
        if locale == Locale.URDU:
            return self.name_ur or self.name_ps or self.name_en
        if locale == Locale.PASHTO:
            return self.name_ps or self.name_ur or self.name_en
        return self.primary_names[0]


PLACE_ADAPTER = TypeAdapter(PlaceRecord)
COLUMNS = [field.name for field in fields(PlaceRecord)]


def read_places(path: Path) -> list[PlaceRecord]:
    rows = _read_rows(path)
    if len(rows) < 2:
        raise RegionFileError(f"{path}: expected a header row and at least one place")
    header_location, header_cells = rows[0]
    header = _parse_header(header_cells, header_location)
    return [_parse_row(header, cells, location) for location, cells in rows[1:]]


def write_places(path: Path, places: Iterable[PlaceRecord]) -> None:
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = csv.DictWriter(file, COLUMNS)
        writer.writeheader()
        writer.writerows(
            {**asdict(place), "alternate_names": NAME_SEPARATOR.join(place.alternate_names)}
            for place in places
        )


def _read_rows(path: Path) -> list[tuple[str, list[str]]]:
    """Return the location and cells of each non-blank row, numbered as in a spreadsheet."""
    rows: list[list[str]] = []
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            for cells in csv.reader(file, skipinitialspace=True, strict=True):
                rows.append([" ".join(clean_text(cell).split()) for cell in cells])
    except UnicodeDecodeError:
        raise RegionFileError(f"{path}: the encoding is not UTF-8; {SAVE_INSTRUCTION}") from None
    except csv.Error as error:
        raise RegionFileError(f"{path}, row {len(rows) + 1}: invalid quoting: {error}") from None
    except OSError as error:
        raise RegionFileError(f"{path}: {error.strerror}") from None
    return [(f"{path}, row {number}", cells) for number, cells in enumerate(rows, 1) if any(cells)]


def _normalize_identifier(text: str) -> str:
    return text.lower().replace(" ", "_")


def _parse_header(cells: list[str], location: str) -> list[str]:
    header = [_normalize_identifier(cell) for cell in cells]
    if missing_columns := [column for column in COLUMNS if column not in header]:
        raise RegionFileError(
            f"{location}: the header lacks {', '.join(missing_columns)}; "
            f"put the column names in the first row and {SAVE_INSTRUCTION}"
        )
    if duplicate_columns := [column for column in COLUMNS if header.count(column) > 1]:
        raise RegionFileError(f"{location}: the header repeats {', '.join(duplicate_columns)}")
    return header


def _parse_row(header: list[str], cells: list[str], location: str) -> PlaceRecord:
    if any(cells[len(header) :]):
        raise RegionFileError(
            f"{location}: {len(cells)} cells for {len(header)} columns; "
            "quote each value that contains a comma"
        )
    row = dict(zip(header, cells, strict=False))
    alternate_names = row.get("alternate_names", "").split(NAME_SEPARATOR)
    values = {
        **row,
        "alternate_names": [name.strip() for name in alternate_names if name.strip()],
        "kind": _normalize_identifier(row.get("kind", "")),
    }
    return validate_record(PLACE_ADAPTER, values, location)
