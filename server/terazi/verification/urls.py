from django.urls import path

from terazi.verification import lawyer_views, verifier_views

urlpatterns = [
    path("me/verification-files", lawyer_views.OwnVerificationFileListView.as_view()),
    path("me/verification-files/<str:kind>", lawyer_views.OwnVerificationFileView.as_view()),
    path("me/application/submit", lawyer_views.ApplicationSubmissionView.as_view()),
    path("applications", verifier_views.ApplicationQueueView.as_view()),
    path("applications/<uuid:lawyer_id>", verifier_views.ApplicationView.as_view()),
    path("applications/<uuid:lawyer_id>/approve", verifier_views.ApprovalView.as_view()),
    path("applications/<uuid:lawyer_id>/reject", verifier_views.RejectionView.as_view()),
    path("applications/<uuid:lawyer_id>/revoke", verifier_views.RevocationView.as_view()),
    path("verification-decisions", verifier_views.VerificationDecisionListView.as_view()),
    path("verification-files/<uuid:file_id>", verifier_views.VerificationFileView.as_view()),
]
