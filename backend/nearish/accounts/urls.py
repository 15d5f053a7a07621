from django.urls import path

from nearish.accounts import views

urlpatterns = [
    path("auth/code", views.CodeView.as_view()),
    path("auth/register", views.RegisterView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/password-reset", views.PasswordResetView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("me", views.MeView.as_view()),
    path("me/export", views.ExportView.as_view()),
    path("me/birth-date", views.BirthDateView.as_view()),
    path("me/profile", views.ProfileView.as_view()),
    path("me/hidden", views.HiddenView.as_view()),
]
