from reva.core.errors import ConflictError


class NotRegisteredError(ConflictError):
    code = "not_registered"
    message = "The caller has no paid registration for the tournament"


class PartnerUnavailableError(ConflictError):
    code = "partner_unavailable"
    message = "partnerId must be another registered player who is not in a pair"


class MatchNotReadyError(ConflictError):
    code = "match_not_ready"
    message = "The tournament has not started, or the match does not have two pairs"


class MatchDecidedError(ConflictError):
    code = "match_decided"
    message = "The match already has a winner"


class NextMatchDecidedError(ConflictError):
    code = "next_match_decided"
    message = "The winner's next match already has a result"
