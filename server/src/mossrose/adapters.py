"""External systems behind interfaces, so that other entry points can pass in stand-ins."""

from collections.abc import Callable
from dataclasses import dataclass

from mossrose.jobs.queue import CeleryTaskQueue, TaskQueue
from mossrose.language_model.client import ChatCompletionsClient, LanguageModel
from mossrose.media.storage import DirectoryStorage, MediaStorage
from mossrose.settings import Settings
from mossrose.subscriptions.verifiers import PurchaseVerifiers, create_purchase_verifiers
from mossrose.transcription.client import SpeechRecognizer, SpeechServerClient


@dataclass(frozen=True, kw_only=True)
class Adapters:
    task_queue: TaskQueue
    language_model: LanguageModel
    speech_recognizer: SpeechRecognizer
    media_storage: MediaStorage
    purchase_verifiers: PurchaseVerifiers

    async def aclose(self) -> None:
        """Release the connections that the adapters hold."""
        self.task_queue.close()
        await self.language_model.aclose()
        await self.speech_recognizer.aclose()


AdapterFactory = Callable[[Settings], Adapters]


def create_adapters(settings: Settings) -> Adapters:
    """Build the production adapters. None of them connects before its first use."""
    return Adapters(
        task_queue=CeleryTaskQueue(settings),
        language_model=ChatCompletionsClient(settings),
        speech_recognizer=SpeechServerClient(settings),
        media_storage=DirectoryStorage(settings.media_directory),
        purchase_verifiers=create_purchase_verifiers(settings),
    )
