import os

from hypothesis import HealthCheck, settings

# The examples of a test share one server and one account.
settings.register_profile(
    "server",
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "50")),
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("server")
