"""An nginx instance that serves the shipped site file on loopback."""

import shutil
import ssl

import trustme

from tests.support.ports import find_free_port

MAIN_CONFIGURATION = """
daemon off;
pid nginx.pid;
events {}
http {
    access_log off;
    client_body_temp_path body;
    fastcgi_temp_path fastcgi;
    proxy_temp_path proxy;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    include rawan.conf;
}
"""


class Proxy:
    def __init__(self, installation):
        self._installation = installation
        self._address = f"127.0.0.1:{find_free_port()}"
        self._authority = trustme.CA()
        self.url = f"https://{self._address}"
        self.tls_context = ssl.create_default_context()
        self._authority.configure_trust(self.tls_context)

    def start_nginx(self):
        self._write_certificate()
        api_address = f"127.0.0.1:{self._installation.environment['API_PORT']}"
        site = (
            self._installation.read_deploy_file("nginx/rawan.conf")
            .replace("127.0.0.1:8000", api_address)
            .replace("listen 443", f"listen {self._address}")
        )
        directory = self._installation.create_directory("etc/nginx")
        (directory / "rawan.conf").write_text(site)
        (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)
        executable = shutil.which("nginx") or "/usr/sbin/nginx"
        return self._installation.start_process(
            "nginx", [executable, "-p", directory, "-c", "nginx.conf"]
        )

    def _write_certificate(self):
        directory = self._installation.create_directory("etc/letsencrypt/live/api.example.com")
        certificate = self._authority.issue_cert("127.0.0.1")
        certificate.cert_chain_pems[0].write_to_path(directory / "fullchain.pem")
        certificate.private_key_pem.write_to_path(directory / "privkey.pem")
