import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='EmailCode',
            fields=[
                ('email_hash', models.CharField(max_length=64, primary_key=True, serialize=False)),
                ('code_hash', models.CharField(max_length=64)),
                ('attempt_count', models.PositiveSmallIntegerField()),
                ('expires_at', models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name='User',
            fields=[
                ('password', models.CharField(max_length=128, verbose_name='password')),
                ('last_login', models.DateTimeField(blank=True, null=True, verbose_name='last login')),
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('email', models.EmailField(max_length=254, null=True, unique=True)),
                ('email_hash', models.CharField(db_index=True, max_length=64)),
                ('status', models.CharField(choices=[('active', 'Active'), ('ineligible', 'Ineligible'), ('banned', 'Banned'), ('deleted', 'Deleted')], default='active', max_length=10)),
                ('is_staff', models.BooleanField(default=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('deleted_at', models.DateTimeField(null=True)),
                ('birth_date', models.DateField(null=True)),
                ('has_profile', models.BooleanField(default=False)),
                ('display_name', models.CharField(blank=True, max_length=30)),
                ('bio', models.CharField(blank=True, max_length=300)),
                ('interests', django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), default=list, size=None)),
                ('interest_keys', django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), default=list, size=None)),
                ('photo_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, size=None)),
                ('thumbnail_key', models.CharField(blank=True, max_length=36)),
                ('verification_status', models.CharField(choices=[('none', 'None'), ('pending', 'Pending'), ('verified', 'Verified'), ('rejected', 'Rejected')], default='none', max_length=8)),
                ('reviewed_photo_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, size=None)),
                ('hidden', models.BooleanField(default=True)),
                ('uses_geofences', models.BooleanField(default=False)),
            ],
            options={
                'verbose_name': 'member',
                'indexes': [models.Index(condition=models.Q(('deleted_at__isnull', False)), fields=['deleted_at'], name='user_deleted_at')],
            },
        ),
        migrations.CreateModel(
            name='EmailRestriction',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('email_hash', models.CharField(max_length=64)),
                ('status', models.CharField(choices=[('active', 'Active'), ('ineligible', 'Ineligible'), ('banned', 'Banned'), ('deleted', 'Deleted')], max_length=10)),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('email_hash', 'status'), name='restriction_status')],
            },
        ),
        migrations.CreateModel(
            name='Session',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('refreshed_at', models.DateTimeField(db_index=True, default=django.utils.timezone.now)),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='sessions', to=settings.AUTH_USER_MODEL)),
            ],
        ),
    ]
