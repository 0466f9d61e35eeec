import hashlib
import math
import secrets
import time

from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter


class RateLimiter:
    """Counts requests per client address, in this process's memory."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._strategy = FixedWindowRateLimiter(MemoryStorage())
        # Counters are keyed by a keyed hash, so that no address is stored.
        self._hash_key = secrets.token_bytes()

    async def count_request(self, address: str) -> int | None:
        """Return the seconds until `address` may retry, or None within the limit."""
        key = hashlib.blake2b(address.encode(), key=self._hash_key).hexdigest()
        if await self._strategy.hit(self._limit, key):
            return None
        window = await self._strategy.get_window_stats(self._limit, key)
        return max(1, math.ceil(window.reset_time - time.time()))
