from rotalift.errors import ApiError


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"


class AccountDeletedError(ApiError):
    status_code = 401
    code = "account_deleted"


class IncorrectCodeError(ApiError):
    status_code = 400
    code = "incorrect_code"


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
