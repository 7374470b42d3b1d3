async def post_file(client, path, name="Contract.txt", content=b"first version", **fields):
    return await client.post(path, files={"file": (name, content)}, data=fields)


async def upload_document(client, folder_id, name="Contract.txt", content=b"first version", **fields):
    response = await post_file(client, f"/folders/{folder_id}/documents", name, content, **fields)
    return response.raise_for_status().json()


async def upload_version(client, document, name="Contract.txt", content=b"second version"):
    response = await post_file(client, f"/documents/{document['id']}/versions", name, content)
    return response.raise_for_status().json()


async def get_document(client, document):
    return (await client.get(f"/documents/{document['id']}")).raise_for_status().json()


async def list_items(client, path, **parameters):
    return (await client.get(path, params=parameters)).raise_for_status().json()["items"]


async def list_names(client, path, **parameters):
    return [item["name"] for item in await list_items(client, path, **parameters)]


async def search_names(client, query):
    return [item["document"]["name"] for item in await list_items(client, "/documents/search", query=query)]


async def post_decision(client, document, decision="approve", **fields):
    body = {"version": document["version"], "sha256": document["sha256"], **fields}
    return await client.post(f"/documents/{document['id']}/{decision}", json=body)


def get_error(response):
    return response.status_code, response.json()["code"]
