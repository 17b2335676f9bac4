from django.urls import include, path

from terazi.consultations.views import actions, consultations, payments
from terazi.payments.operations import CALLBACK_PATH

action_patterns = [
    path("pay", actions.PayView.as_view()),
    path("confirm", actions.ConfirmView.as_view()),
    path("decline", actions.DeclineView.as_view()),
    path("cancel", actions.CancelView.as_view()),
    path("reschedule", actions.RescheduleView.as_view()),
    path("complete", actions.CompleteView.as_view()),
    path("refund", actions.RefundView.as_view()),
]

urlpatterns = [
    path("consultations", consultations.ConsultationListView.as_view()),
    path("consultations/<uuid:consultation_id>", consultations.ConsultationDetailView.as_view()),
    path("consultations/<uuid:consultation_id>/", include(action_patterns)),
    path("payments", payments.PaymentListView.as_view()),
    path("payments/<uuid:payment_id>", payments.PaymentDetailView.as_view()),
    path(CALLBACK_PATH, payments.PaymentCallbackView.as_view()),
]
