import io
from uuid import uuid4

from PIL import Image

from nyas.core.permissions import Permission
from nyas.media.service import store_document
from tests.support.api import get_json

PDF_CONTENT = b"%PDF-1.4\n1 0 obj <</Type/Catalog>> endobj\ntrailer <</Root 1 0 R>>\n%%EOF\n"


def encode_image(image=None, image_format="JPEG", **options):
    buffer = io.BytesIO()
    (image or Image.new("RGB", (60, 40), "orange")).save(buffer, image_format, **options)
    return buffer.getvalue()


async def post_file(client, content, name="photo.jpg", mime="image/jpeg"):
    return await client.post("/media", files={"file": (name, content, mime)})


async def upload_image(client):
    """Upload a 60 x 40 JPEG and return its file key."""
    return get_json(await post_file(client, encode_image()))["fileKey"]


async def upload_pdf(client):
    return get_json(await post_file(client, PDF_CONTENT, "scan.pdf", "application/pdf"))["fileKey"]


async def store_receipt(context):
    """Store a server-generated document of a donation and return its file key."""
    async with context.begin_transaction() as session:
        return await store_document(
            session,
            storage=context.storage,
            content=PDF_CONTENT,
            owner_id=uuid4(),
            permission=Permission.DONATIONS,
            now=context.get_now(),
        )
