import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

GC_ALLOCATION_THRESHOLD = 10_000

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

# Exempts the loaded modules from garbage collection, which shortens its pauses. Django would load
# the views only at the first request.
import_module(settings.ROOT_URLCONF)
gc.freeze()
# At the default of 700 allocations, a collection interrupts most requests.
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
