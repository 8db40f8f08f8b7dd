from tests.support.player import read_json


async def get_deletion_quote(player):
    return await player.get_json("/me/deletion-quote")


async def delete_account(player):
    quote = await get_deletion_quote(player)
    read_json(await player.delete("/me", quoteId=quote["quoteId"]))
