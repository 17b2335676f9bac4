from django.urls import path

from terazi.realtime.consumer import SocketConsumer

websocket_urlpatterns = [path("socket", SocketConsumer.as_asgi())]
