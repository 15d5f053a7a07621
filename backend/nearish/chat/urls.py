from django.urls import path

from nearish.chat import views

urlpatterns = [
    path("conversations", views.ConversationListView.as_view()),
    path("conversations/summary", views.ConversationSummaryView.as_view()),
    path("conversations/with/<uuid:userId>", views.ConversationWithUserView.as_view()),
    path("conversations/<uuid:id>/messages", views.MessageListView.as_view()),
    path("conversations/<uuid:id>/ignore", views.IgnoreView.as_view()),
]
