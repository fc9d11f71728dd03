def send_preflight(client, origin):
    return client.options("/reflection", headers={"Origin": origin, "Access-Control-Request-Method": "POST"})


def test_allows_cross_origin_requests_from_the_preview(anonymous_client, settings):
    preview_origin = settings.CORS_ALLOWED_ORIGINS[0]

    assert send_preflight(anonymous_client, preview_origin)["Access-Control-Allow-Origin"] == preview_origin


def test_refuses_cross_origin_requests_from_another_origin(anonymous_client):
    assert "Access-Control-Allow-Origin" not in send_preflight(anonymous_client, "https://example.com")
