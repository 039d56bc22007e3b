"""Reads the video id from the forms of link that YouTube shares."""

import re
from urllib.parse import parse_qs, urlsplit

from pydantic_core import PydanticCustomError

VIDEO_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{11}")
HOST_PATTERN = re.compile(r"((www|m|music)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be)")
ID_PATH_PREFIXES = ("embed", "shorts", "live", "v")
# Paths under /embed that have the length of an id but name a playlist or a channel.
RESERVED_NAMES = ("videoseries", "live_stream")


def parse_video_id(link: str) -> str:
    """Return the id in `link`, which may be a bare id, or raise a validation error."""
    if VIDEO_ID_PATTERN.fullmatch(link):
        return link
    invalid_link_error = PydanticCustomError(
        "invalid_video_link", "Not a YouTube video link or an 11-character video id"
    )
    try:
        url = urlsplit(link if re.match(r"https?://", link, re.IGNORECASE) else f"https://{link}")
    except ValueError as error:
        raise invalid_link_error from error
    host = url.hostname or ""
    if not HOST_PATTERN.fullmatch(host):
        raise invalid_link_error

    parameters = parse_qs(url.query)
    match url.path.strip("/").split("/"):
        case [segment] if host.endswith("youtu.be"):
            video_id = segment
        case [prefix, segment] if prefix in ID_PATH_PREFIXES:
            video_id = segment
        case _:
            video_id = parameters.get("v", [""])[0]
    if VIDEO_ID_PATTERN.fullmatch(video_id) and video_id not in RESERVED_NAMES:
        return video_id
    if "list" in parameters:
        raise PydanticCustomError("playlist_link", "The link names a playlist, not one video")
    raise invalid_link_error
