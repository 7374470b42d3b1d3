async def list_names(client, **parameters):
    return [item["displayName"] for item in (await client.get("/users", params=parameters)).json()["items"]]


async def test_directory_lists_only_active_colleagues(sara, omar, outsider, create_user):
    await create_user("yousef", is_disabled=True)

    assert await list_names(sara) == ["Omar"]


async def test_search_ignores_spelling_variants(sara, omar, create_user):
    await create_user(display_name="عبدالله الشهري")

    assert await list_names(sara, query="عبد الله") == ["عبدالله الشهري"]


async def test_pages_cover_every_colleague_once(sara, create_user):
    expected_names = sorted([(await create_user()).display_name for _ in range(55)])

    first_page = (await sara.get("/users")).json()
    second_names = await list_names(sara, cursor=first_page["nextCursor"])

    assert sorted([item["displayName"] for item in first_page["items"]] + second_names) == expected_names


async def test_user_of_another_organization_is_not_found(sara, outsider):
    assert (await sara.get(f"/users/{outsider.id}")).status_code == 404
