from django.urls import path

from terazi.lawyers import views

urlpatterns = [
    path("me/lawyer-profile", views.LawyerProfileView.as_view()),
    path("me/lawyer-profile/photo", views.ProfilePhotoView.as_view()),
    path("me/availability", views.AvailabilityView.as_view()),
    path("lawyer-photos/<uuid:photo_id>/<str:size>", views.LawyerPhotoView.as_view()),
    path("profile-choices", views.ProfileChoicesView.as_view()),
]
