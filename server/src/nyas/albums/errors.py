from nyas.core.errors import DomainError


class AlbumFullError(DomainError):
    code = "album_full"
