from nyas.core.errors import DomainError


class BroadcastFinishedError(DomainError):
    code = "broadcast_finished"


class BroadcastSendingError(DomainError):
    code = "broadcast_sending"


class BroadcastNotFailedError(DomainError):
    code = "broadcast_not_failed"


class BroadcastTimePassedError(DomainError):
    code = "broadcast_time_passed"


class TopicTakenError(DomainError):
    code = "topic_taken"


class TopicInUseError(DomainError):
    code = "topic_in_use"
