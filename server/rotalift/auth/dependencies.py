from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rotalift.accounts.models import User
from rotalift.auth.access_tokens import authenticate_user
from rotalift.auth.errors import InvalidTokenError
from rotalift.dependencies import AppResources, DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(
    credentials: BearerCredentials, session: DatabaseSession, resources: AppResources
) -> User:
    if credentials is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return await authenticate_user(
        session=session, settings=resources.settings, access_token=credentials.credentials
    )


CurrentUser = Annotated[User, Depends(get_current_user)]
