from flask_mail import Message

from dev.recordings import add_recording


class FakeMailSender:
    def send(self, message: Message) -> None:
        add_recording(
            "mail",
            {"recipient": message.recipients[0], "subject": message.subject, "body": message.body},
        )
