from io import BytesIO

from PIL import Image

from nearish.uploads.services import create_upload


def encode_image(image=None, image_format="JPEG", **options):
    file = BytesIO()
    (image or Image.new("RGB", (40, 30), "teal")).save(file, image_format, **options)
    file.seek(0)
    file.name = "image.jpg"
    return file


def create_upload_id(owner, purpose="photo"):
    return create_upload(owner_id=owner.id, purpose=purpose, file=encode_image()).id
