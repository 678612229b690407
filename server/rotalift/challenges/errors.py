from rotalift.errors import ApiError


class ChallengeNotFoundError(ApiError):
    status_code = 404
    code = "challenge_not_found"


class MemberNotFoundError(ApiError):
    status_code = 404
    code = "member_not_found"


class InviteNotFoundError(ApiError):
    status_code = 404
    code = "invite_not_found"


class OwnerRequiredError(ApiError):
    status_code = 403
    code = "owner_required"


class MemberRemovedError(ApiError):
    status_code = 403
    code = "member_removed"


class ScoreConsentRequiredError(ApiError):
    status_code = 403
    code = "score_consent_required"


class DisplayNameRequiredError(ApiError):
    status_code = 409
    code = "display_name_required"


class ChallengeFullError(ApiError):
    status_code = 409
    code = "challenge_full"


class ChallengeNotStartedError(ApiError):
    status_code = 409
    code = "challenge_not_started"


class ChallengeEndedError(ApiError):
    status_code = 409
    code = "challenge_ended"


class InvalidDatesError(ApiError):
    status_code = 422
    code = "invalid_dates"


class ImpossibleScoreError(ApiError):
    status_code = 422
    code = "impossible_score"


class SelfTargetError(ApiError):
    status_code = 422
    code = "self_target"
