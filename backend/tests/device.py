import json

EMAIL = "ana@example.com"
OTHER_EMAIL = "bo@example.com"


class Device:
    """A signed-in API client that keeps its own sync cursor."""

    def __init__(self, client, token):
        self.client = client
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"}
        self.cursor = 0

    def request_sync(self, *records):
        # Like JSON.stringify and unlike the `json` argument, json.dumps escapes lone surrogates.
        content = json.dumps({"cursor": self.cursor, "records": records})
        headers = self.headers | {"Content-Type": "application/json"}
        return self.client.post("/sync", content=content, headers=headers)

    def sync_records(self, *records):
        body = self.request_sync(*records).raise_for_status().json()
        self.cursor = body["cursor"]
        return body

    def restore_records(self):
        """Return every record of the account, as a new device receives them."""
        self.cursor = 0
        pages = [self.sync_records()]
        while pages[-1]["hasMore"]:
            pages.append(self.sync_records())
        return [record for page in pages for record in page["records"]]

    def upload_photo(self, key, content):
        return self.client.put(f"/media/{key}", files={"file": content}, headers=self.headers)

    def download_photo(self, key):
        return self.client.get(f"/media/{key}", headers=self.headers)

    def sign_out(self):
        return self.client.post("/auth/logout", headers=self.headers)

    def delete_account(self):
        return self.client.delete("/account", headers=self.headers)


def request_code(client, email=EMAIL):
    return client.post("/auth/request", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_error(response):
    """Return the status and the machine-readable code of an error response."""
    return response.status_code, response.json()["code"]
