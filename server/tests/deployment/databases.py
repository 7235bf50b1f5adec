import secrets
import subprocess
from contextlib import contextmanager

from sqlalchemy import make_url

from dev.settings import DevSettings


def execute_sql(statement):
    url = make_url(DevSettings().database_url).set(database="postgres").render_as_string(False)
    subprocess.run(["psql", "--quiet", url, "--command", statement], check=True)


@contextmanager
def create_empty_database():
    """Yield the URL of a temporary database whose owner is not a superuser, as in production."""
    name, password = f"rawan_test_{secrets.token_hex(6)}", secrets.token_hex()
    url = make_url(DevSettings().database_url).set(username=name, password=password, database=name)
    execute_sql(f"CREATE ROLE {name} LOGIN PASSWORD '{password}'")
    try:
        execute_sql(f"CREATE DATABASE {name} OWNER {name} TEMPLATE template0 LOCALE 'C.UTF-8'")
        yield url.render_as_string(False)
    finally:
        execute_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
        execute_sql(f"DROP ROLE {name}")
