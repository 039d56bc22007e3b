from nyas.albums.router import router as albums_router
from nyas.archive.router import router as archive_router
from nyas.audit.router import router as audit_router
from nyas.auth.router import router as auth_router
from nyas.broadcasts.router import router as broadcasts_router
from nyas.campaigns.router import router as campaigns_router
from nyas.comments.router import router as comments_router
from nyas.dashboard.router import router as dashboard_router
from nyas.donations.router import router as donations_router
from nyas.donors.router import router as donors_router
from nyas.events.router import router as events_router
from nyas.health import router as health_router
from nyas.impact.router import router as impact_router
from nyas.imports.router import router as imports_router
from nyas.inquiries.router import router as inquiries_router
from nyas.live.router import router as live_router
from nyas.media.router import router as media_router
from nyas.posts.router import router as posts_router
from nyas.public.events import router as public_events_router
from nyas.public.gallery import router as public_gallery_router
from nyas.public.posts import router as public_posts_router
from nyas.public.queues import router as public_queues_router
from nyas.public.showcase import router as public_showcase_router
from nyas.receipts.router import router as receipts_router
from nyas.registrations.router import router as registrations_router
from nyas.reports.router import router as reports_router
from nyas.rsvps.router import router as rsvps_router
from nyas.users.router import router as users_router
from nyas.videos.router import router as videos_router
from nyas.volunteers.router import router as volunteers_router

# Matched in this order: /donations/import comes before /donations/{id}.
ROUTERS = (
    health_router,
    auth_router,
    live_router,
    media_router,
    dashboard_router,
    imports_router,
    donations_router,
    campaigns_router,
    donors_router,
    receipts_router,
    reports_router,
    users_router,
    volunteers_router,
    inquiries_router,
    registrations_router,
    audit_router,
    events_router,
    rsvps_router,
    broadcasts_router,
    posts_router,
    comments_router,
    archive_router,
    albums_router,
    videos_router,
    impact_router,
    public_queues_router,
    public_events_router,
    public_posts_router,
    public_gallery_router,
    public_showcase_router,
)
