"""The `places.csv` file, which operators edit in a spreadsheet."""

import csv
from collections.abc import Generator, Iterable
from contextlib import closing
from dataclasses import asdict, dataclass, fields
from pathlib import Path

from pydantic import TypeAdapter

from rawan.core.text import clean_line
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
    with closing(_read_rows(path)) as rows:
        header = _parse_header(*next(rows, ([], str(path))))
        places = [_parse_row(header, cells, location) for cells, location in rows]
    if not places:
        raise RegionFileError(f"{path}: the file has no places")
    return places


def write_places(path: Path, places: Iterable[PlaceRecord]) -> None:
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = csv.DictWriter(file, COLUMNS)
        writer.writeheader()
        writer.writerows(
            {**asdict(place), "alternate_names": NAME_SEPARATOR.join(place.alternate_names)}
            for place in places
        )


def _read_rows(path: Path) -> Generator[tuple[list[str], str], None, None]:
    """Yield the cells and location of each non-blank row, numbered as in a spreadsheet."""
    row_number = 0
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            reader = csv.reader(file, skipinitialspace=True, strict=True)
            for row_number, row in enumerate(reader, start=1):
                cells = [clean_line(cell) for cell in row]
                if any(cells):
                    yield cells, f"{path}, row {row_number}"
    except UnicodeDecodeError:
        raise RegionFileError(f"{path}: the encoding is not UTF-8; {SAVE_INSTRUCTION}") from None
    except csv.Error as error:
        raise RegionFileError(f"{path}, row {row_number + 1}: invalid quoting: {error}") from None
    except OSError as error:
        raise RegionFileError(f"{path}: {error.strerror}") from None


def _normalize_identifier(text: str) -> str:
    return text.lower().replace(" ", "_")


def _parse_header(cells: list[str], location: str) -> list[str]:
    header = [_normalize_identifier(cell) for cell in cells]
    if len(header) == 1:
        raise RegionFileError(
            f"{location}: expected column names separated by commas, got {cells[0]!r}; "
            f"{SAVE_INSTRUCTION}"
        )
    if missing_columns := [column for column in COLUMNS if column not in header]:
        raise RegionFileError(
            f"{location}: the header lacks {', '.join(missing_columns)}; "
            "the first row must name the columns"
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
