import asyncio
from datetime import timedelta
from typing import BinaryIO, Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from reva.core.errors import ServiceUnavailableError
from reva.core.settings import Settings
from reva.integrations.http import CONNECT_TIMEOUT_SECONDS, RESPONSE_TIMEOUT_SECONDS

CLIENT_CONFIG = Config(
    connect_timeout=CONNECT_TIMEOUT_SECONDS,
    read_timeout=RESPONSE_TIMEOUT_SECONDS,
    retries={"total_max_attempts": 1},
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    # Many S3-compatible stores reject the checksum trailer that boto3 sends by default.
    request_checksum_calculation="when_required",
)


class ClipStorage(Protocol):
    async def upload_file(self, key: str, file: BinaryIO, content_type: str) -> None: ...

    def create_download_url(self, key: str, lifetime: timedelta) -> str: ...


class S3ClipStorage:
    def __init__(self, settings: Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.Session().client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    async def upload_file(self, key: str, file: BinaryIO, content_type: str) -> None:
        try:
            await asyncio.to_thread(
                self._client.put_object,
                Bucket=self._bucket,
                Key=key,
                Body=file,
                ContentType=content_type,
            )
        except (BotoCoreError, ClientError) as error:
            raise ServiceUnavailableError("The clip storage did not accept the file") from error

    def create_download_url(self, key: str, lifetime: timedelta) -> str:
        return self._client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": key},
            ExpiresIn=int(lifetime.total_seconds()),
        )
