"""Each test injects one fault under load and proves its effect. test_invariants.py runs next."""

import signal

import pytest
from django.core.cache import cache
from django.db import transaction

from dev.gateway_ledger import GatewayMode, set_gateway_mode
from faults.deployment import (
    count_blocked_connections,
    disable_file_storage,
    terminate_database_connections,
)
from faults.gateway import CRASH_REPORT_PATH, CRASH_TRIGGER_PATH
from faults.polling import wait_until
from terazi.consultations.models import Consultation
from terazi.consultations.tasks import enqueue_due_deadlines
from terazi.core.scheduling import get_last_run_time
from terazi.payments.models import Payment, PaymentOperation, PaymentStatus


@pytest.fixture(autouse=True)
def _require_progress_after_fault(workload, round_index):
    yield
    workload.wait_for_progress()


def test_client_reconnects_after_its_server_is_killed(deployment, chat, round_index):
    server = deployment.servers[round_index % 2]
    socket = (chat.client_socket, chat.lawyer_socket)[round_index % 2]
    failure_count, connection_count = socket.failure_count, socket.connection_count

    server.kill()
    wait_until(lambda: socket.failure_count > failure_count)
    server.start()

    assert wait_until(lambda: socket.connection_count > connection_count)


def test_capture_is_repeated_after_its_worker_is_killed(deployment):
    CRASH_TRIGGER_PATH.touch()
    [killed_worker] = wait_until(
        lambda: [worker for worker in deployment.workers if worker.exit_code == -signal.SIGKILL]
    )
    killed_worker.start()

    payments = Payment.objects.filter(provider_ref=CRASH_REPORT_PATH.read_text())
    payment = wait_until(payments.filter(status=PaymentStatus.CAPTURED).first)
    assert payment.attempt_count > 1


def test_sockets_and_periodic_tasks_resume_after_redis_restarts_empty(deployment, workload, chat):
    connection_count = chat.lawyer_socket.connection_count
    cache.set("marker", True, timeout=None)

    deployment.redis.kill()
    workload.wait_for_progress()
    deployment.redis.start()
    deployment.redis.wait_until_listening()

    assert cache.get("marker") is None
    assert wait_until(lambda: chat.lawyer_socket.connection_count > connection_count)
    assert wait_until(lambda: get_last_run_time(enqueue_due_deadlines.name))


def test_write_is_repeated_after_its_database_connection_is_cut(chat):
    writers = (chat.client, chat.client_socket, chat.lawyer_socket)
    failure_count = sum(writer.failure_count for writer in writers)

    # The lock keeps a writer inside its transaction until the connections are terminated.
    with transaction.atomic():
        Consultation.objects.select_for_update().get(id=chat.consultation_id)
        wait_until(count_blocked_connections)
        terminated_count = terminate_database_connections()

    assert terminated_count > 0
    assert wait_until(lambda: sum(writer.failure_count for writer in writers) > failure_count)


@pytest.mark.parametrize("mode", [GatewayMode.TIMEOUT, GatewayMode.LOSE_RESPONSE])
def test_gateway_failure_leaves_its_operations_pending(chat, mode):
    consultation_id = chat.create_consultation(starts_in_days=3)
    failed_payments = Payment.objects.filter(last_error__contains=f"mode={mode}")

    set_gateway_mode(mode)
    try:
        chat.lawyer.fetch_json("POST", f"/consultations/{consultation_id}/cancel")
        failed_void = wait_until(failed_payments.filter(consultation_id=consultation_id).first)
        wait_until(failed_payments.filter(pending_operation=PaymentOperation.AUTHORIZE).exists)
    finally:
        set_gateway_mode(GatewayMode.APPROVE)

    assert failed_void.pending_operation == PaymentOperation.VOID


def test_workload_continues_while_mail_is_refused(deployment, workload):
    refused_count = deployment.smtp.refused_count

    with deployment.smtp.refuse_mail():
        assert wait_until(lambda: deployment.smtp.refused_count > refused_count)
        workload.wait_for_progress()


def test_upload_fails_while_file_storage_is_unavailable(chat):
    failure_count = chat.client.failure_count

    with disable_file_storage():
        assert wait_until(lambda: chat.client.failure_count > failure_count)
