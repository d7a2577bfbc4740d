import time

TIMEOUT_SEC = 10


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SEC
    while not (value := condition()):
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SEC} s"
        time.sleep(0.02)
    return value


def find_backend_pids(database, condition):
    """Return the process ids of the connections that match `condition` in pg_stat_activity."""
    query = f"SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND {condition}"
    return [pid for (pid,) in database.execute(query)]


def find_listener_pids(database):
    return find_backend_pids(database, "state = 'idle' AND starts_with(query, 'LISTEN')")


def wait_for_listeners(database, count):
    wait_until(lambda: len(find_listener_pids(database)) == count)


def wait_for_blocked_queries(database, count):
    wait_until(lambda: len(find_backend_pids(database, "wait_event_type = 'Lock'")) == count)
