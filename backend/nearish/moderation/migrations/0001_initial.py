import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
import nearish.moderation.models
import uuid
from django.conf import settings
from django.contrib.postgres.operations import UnaccentExtension
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        # For the console's name search.
        UnaccentExtension(),
        migrations.CreateModel(
            name='MemberWarning',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ('kind', models.CharField(choices=[('conduct', 'Conduct'), ('photo_removed', 'Photo Removed')], max_length=13)),
                ('message', models.TextField()),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('acknowledged_at', models.DateTimeField(null=True)),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='warnings', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Report',
            fields=[
                ('id', models.UUIDField(primary_key=True, serialize=False)),
                ('case_id', models.CharField(default=nearish.moderation.models.generate_case_id, max_length=9, unique=True, verbose_name='case ID')),
                ('reported_email_hash', models.CharField(blank=True, db_index=True, max_length=64)),
                ('reported_name', models.CharField(blank=True, max_length=30)),
                ('disclosed_name', models.CharField(blank=True, max_length=30)),
                ('category', models.CharField(choices=[('harassment', 'Harassment'), ('fake', 'Fake profile'), ('underage', 'Underage'), ('threat', 'Threat'), ('other', 'Other')], max_length=10)),
                ('is_urgent', models.GeneratedField(db_persist=True, expression=models.ExpressionWrapper(models.Q(('category__in', ('threat', 'underage'))), models.BooleanField()), output_field=models.BooleanField())),
                ('description', models.TextField()),
                ('screenshot_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, size=None)),
                ('photo_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, size=None)),
                ('profile_snapshot', models.JSONField(null=True)),
                ('message_snapshot', models.JSONField(default=list)),
                ('state', models.CharField(choices=[('open', 'Open'), ('reviewing', 'Reviewing'), ('dismissed', 'Dismissed'), ('actioned', 'Actioned')], default='open', max_length=9)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('closed_at', models.DateTimeField(null=True)),
                ('assignee', models.ForeignKey(null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('reported_user', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='reports_received', to=settings.AUTH_USER_MODEL)),
                ('reporter', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='reports_made', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='AuditEntry',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('action', models.CharField(choices=[('take', 'Took the case'), ('dismiss', 'Dismissed'), ('resolve', 'Resolved'), ('warn', 'Warned'), ('suspend', 'Suspended for age'), ('ban', 'Banned'), ('reinstate', 'Reinstated'), ('remove_photo', 'Removed a photo'), ('approve_verification', 'Approved verification'), ('reject_verification', 'Rejected verification')], max_length=20)),
                ('member_email_hash', models.CharField(blank=True, db_index=True, max_length=64)),
                ('note', models.TextField(blank=True)),
                ('member_message', models.TextField(blank=True)),
                ('created_at', models.DateTimeField(db_index=True, default=django.utils.timezone.now)),
                ('member', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('moderator', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('report', models.ForeignKey(null=True, on_delete=django.db.models.deletion.PROTECT, related_name='audit_entries', to='moderation.report')),
            ],
            options={
                'verbose_name_plural': 'audit entries',
            },
        ),
        migrations.CreateModel(
            name='VerificationRequest',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ('selfie_id', models.UUIDField()),
                ('state', models.CharField(choices=[('pending', 'Pending'), ('approved', 'Approved'), ('rejected', 'Rejected')], default='pending', max_length=8)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('reviewed_at', models.DateTimeField(null=True)),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='verification_requests', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.AddIndex(
            model_name='report',
            index=models.Index(condition=models.Q(('closed_at', None)), fields=['-is_urgent', 'created_at'], name='report_queue'),
        ),
        migrations.AddConstraint(
            model_name='verificationrequest',
            constraint=models.UniqueConstraint(condition=models.Q(('state', 'pending')), fields=('user',), name='one_pending_verification'),
        ),
    ]
