from django.contrib.auth.hashers import make_password
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from nearish.accounts.emails import hash_email
from nearish.accounts.models import User

DEVICE_NAME = "Development"


def create_moderator(*, email: str, password: str) -> User:
    moderator = User.objects.create(
        email=email, email_hash=hash_email(email), password=make_password(password), is_staff=True
    )
    TOTPDevice.objects.create(user=moderator, name=DEVICE_NAME)
    return moderator


def calculate_otp(device: TOTPDevice) -> str:
    code = totp(device.bin_key, step=device.step, t0=device.t0, digits=device.digits)
    return f"{code:0{device.digits}}"
