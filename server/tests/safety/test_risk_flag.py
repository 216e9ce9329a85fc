from tests.support.records import OTHER_DEVICE_ID, create_entry, edit_entry


async def test_edit_can_set_the_flag(user):
    entry = await create_entry(user, riskFlag=False)

    response = await edit_entry(user, entry, riskFlag=True, editVersion=2)

    assert response.json()["riskFlag"] is True


async def test_edit_cannot_clear_the_flag(user):
    entry = await create_entry(user, riskFlag=True)

    response = await edit_entry(user, entry, riskFlag=False, deviceId=OTHER_DEVICE_ID)

    assert response.json()["riskFlag"] is True
