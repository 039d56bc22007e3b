from nyas.core.errors import DomainError


class CommentHiddenError(DomainError):
    code = "comment_hidden"
