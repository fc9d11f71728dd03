from django.urls import path

from accounts.views import AccountView, TokenRefreshView
from core.views import HealthView
from reflections.views import ReflectionReportView, ReflectionView
from subscriptions.views import SubscriptionView

urlpatterns = [
    path("account", AccountView.as_view()),
    path("account/token", TokenRefreshView.as_view()),
    path("health", HealthView.as_view()),
    path("reflection", ReflectionView.as_view()),
    path("reflection/report", ReflectionReportView.as_view()),
    path("subscription", SubscriptionView.as_view()),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
