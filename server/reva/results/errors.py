from reva.core.errors import ConflictError


class GameNotStartedError(ConflictError):
    code = "game_not_started"
    message = "A result can be submitted from the booking's start time on"


class NotMatchPlayerError(ConflictError):
    code = "not_match_player"
    message = "Only a player of the tournament match may submit its result"


class ResultExistsError(ConflictError):
    code = "result_exists"
    message = "The game already has a result that is not disputed"


class NotReviewerError(ConflictError):
    code = "not_reviewer"
    message = "Only an opponent of the submitter may confirm or dispute the result"


class ResultConfirmedError(ConflictError):
    code = "result_confirmed"
    message = "A confirmed result cannot be disputed"


class ResultDisputedError(ConflictError):
    code = "result_disputed"
    message = "A disputed result cannot be confirmed"
