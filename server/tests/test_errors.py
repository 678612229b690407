async def test_unknown_route_uses_the_error_shape(client):
    response = await client.get("/absent")

    assert response.json() == {"code": "not_found", "message": "Not Found"}
