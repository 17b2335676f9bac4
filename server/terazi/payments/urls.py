from django.urls import path

from terazi.payments.views import MonthlyTotalListView

urlpatterns = [path("payments/monthly-totals", MonthlyTotalListView.as_view())]
