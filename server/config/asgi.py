import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# These modules require the app registry that get_asgi_application() loads.
from terazi.core.body_limit import BodySizeLimitMiddleware  # noqa: E402
from terazi.realtime.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodySizeLimitMiddleware(http_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)

# Exempts the loaded modules from garbage collection, which shortens its pauses.
gc.freeze()
