from rotalift.errors import ApiError


class TrialUsedError(ApiError):
    status_code = 409
    code = "trial_used"


class AlreadyMemberError(ApiError):
    status_code = 409
    code = "already_member"
