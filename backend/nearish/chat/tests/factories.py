import uuid

from nearish.accounts.tests.factories import UserFactory
from nearish.chat.services import mark_read, send_message


def create_message(sender, recipient=None, body="Hello", client_id=None):
    """Send through the service, so that both Participant rows stay consistent."""
    return send_message(
        sender=sender,
        recipient_id=(recipient or UserFactory()).id,
        client_id=client_id or uuid.uuid4(),
        body=body,
    )


def create_active_conversation(initiator, recipient):
    """Return the reply that activates the conversation."""
    create_message(initiator, recipient)
    return create_message(recipient, initiator, "Hi")


def read_message(user, message):
    mark_read(user=user, conversation_id=message.conversation_id, message_id=message.id)
