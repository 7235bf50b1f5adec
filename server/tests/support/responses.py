def get_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json()


def get_items(response):
    return get_json(response)["items"]


def get_error_code(response):
    assert response.is_error, response.text
    return response.json()["code"]
