from danji.core.database import db
from danji.core.mail import send_mail
from danji.core.tasks import enqueue_after_commit
from dev.recordings import list_recordings


def test_task_runs_after_commit(run_queued_tasks):
    enqueue_after_commit(send_mail, "mina@danji.example", "Subject", "Body")

    run_queued_tasks()

    assert [mail["recipient"] for mail in list_recordings("mail")] == ["mina@danji.example"]


def test_rollback_discards_the_task(run_queued_tasks):
    enqueue_after_commit(send_mail, "mina@danji.example", "Subject", "Body")
    db.session.rollback()

    run_queued_tasks()

    assert list_recordings("mail") == []
