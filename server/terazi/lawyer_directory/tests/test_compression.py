import gzip

from terazi.lawyers.tests.factories import LawyerProfileFactory

GZIP_HEADERS = {"Accept-Encoding": "gzip, deflate"}


def test_lawyer_list_is_compressed_for_a_client_that_accepts_gzip(client_api):
    LawyerProfileFactory()

    response = client_api.get("/lawyers", headers=GZIP_HEADERS)

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == client_api.get("/lawyers").content


def test_lawyer_list_is_not_compressed_for_other_clients(client_api):
    assert "Content-Encoding" not in client_api.get("/lawyers")


def test_private_response_is_not_compressed(client_api):
    assert "Content-Encoding" not in client_api.get("/me", headers=GZIP_HEADERS)
