from datetime import timedelta

MAX_BODY_LENGTH = 1000
# Holds MAX_BODY_LENGTH astral code points even when JSON escapes each as 12 bytes.
MAX_FRAME_BYTES = 16 * 1024

MAX_REQUESTS_PER_WINDOW = 20
REQUEST_WINDOW = timedelta(hours=24)

MAX_SENDS_PER_MINUTE = 120
MAX_READS_PER_MINUTE = 600
