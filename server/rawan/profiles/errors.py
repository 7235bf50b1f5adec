from rawan.core.errors import AppError


class SavedPlaceLimitError(AppError):
    code = "saved_place_limit"


class SavedPlaceKindTakenError(AppError):
    code = "saved_place_kind_taken"
