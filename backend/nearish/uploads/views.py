from datetime import timedelta

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from nearish.core.errors import ApiError, ErrorCode
from nearish.core.rate_limits import RateLimit
from nearish.core.validation import validate_input
from nearish.uploads import files
from nearish.uploads.images import MAX_FILE_BYTES
from nearish.uploads.serializers import CreateUploadSerializer, UploadSerializer
from nearish.uploads.services import create_upload

UPLOAD_LIMIT = RateLimit(name="upload", limit=60, window=timedelta(hours=1), fail_open=True)
_MAX_BODY_BYTES = MAX_FILE_BYTES + settings.DATA_UPLOAD_MAX_MEMORY_SIZE


class UploadsView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="createUpload",
        request=CreateUploadSerializer,
        responses={201: UploadSerializer},
    )
    def post(self, request: Request) -> Response:
        """Store a JPEG or PNG of at most 10 MB and 64 megapixels."""
        if int(request.META.get("CONTENT_LENGTH") or 0) > _MAX_BODY_BYTES:
            raise ApiError(ErrorCode.IMAGE_TOO_LARGE)
        owner_id = request.user.pk
        assert owner_id is not None
        UPLOAD_LIMIT.enforce(owner_id)
        data = validate_input(CreateUploadSerializer, request.data)
        if data["file"].size > MAX_FILE_BYTES:
            raise ApiError(ErrorCode.IMAGE_TOO_LARGE)
        upload = create_upload(owner_id=owner_id, **data)
        return Response(UploadSerializer(upload).data, status=201)


# `private` keeps shared caches from serving a photo after it is withdrawn.
@require_safe
@cache_control(private=True, immutable=True, max_age=30 * 24 * 60 * 60)
def serve_photo(request: HttpRequest, file_name: str) -> HttpResponse:
    content = files.read_file(files.PUBLIC_DIRECTORY, file_name)
    if content is None:
        raise Http404
    return HttpResponse(content, content_type="image/jpeg")
