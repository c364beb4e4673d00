"""Copies the video and audio streams of a file into a new MP4 container."""

from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import InputContainer, OutputContainer
from av.stream import Stream

# faststart moves the index to the front, so that playback starts before the download ends.
# bitexact omits the muxer's own version tag.
MP4_OPTIONS = {"movflags": "+faststart", "fflags": "+bitexact"}
AUDIO_CODEC = "aac"
AUDIO_SAMPLE_RATE = 48_000


def select_streams(container: InputContainer) -> list[Stream]:
    """Return the first video stream and the first decodable audio stream, if there is one."""
    audio_streams = [stream for stream in container.streams.audio if stream.codec_context]
    return [container.streams.video[0], *audio_streams[:1]]


def remux_video(container: InputContainer, video_path: Path) -> None:
    """Write the selected streams of container to video_path, one packet at a time.

    The rotation is a codec parameter and is kept. Tags, chapters and data tracks are dropped.
    """
    streams = select_streams(container)
    with av.open(video_path, "w", format="mp4", container_options=MP4_OPTIONS) as output:
        output_streams = {stream.index: _add_output_stream(output, stream) for stream in streams}
        for packet in container.demux(streams):
            output_stream = output_streams[packet.stream.index]
            if isinstance(output_stream, AudioStream) and _needs_transcoding(packet.stream):
                _transcode_audio_packet(packet, output, output_stream)
            elif packet.size > 0:
                packet.stream = output_stream
                output.mux(packet)


def _needs_transcoding(stream: Stream) -> bool:
    """Return whether stream is audio other than AAC, such as the PCM or AMR of some cameras."""
    return stream.type == "audio" and stream.codec_context.name != AUDIO_CODEC


def _add_output_stream(output: OutputContainer, stream: Stream) -> Stream:
    if _needs_transcoding(stream):
        return output.add_stream(AUDIO_CODEC, rate=AUDIO_SAMPLE_RATE)
    output_stream = output.add_stream_from_template(stream, opaque=True)
    if stream.codec_context.name == "hevc":
        # iOS does not play HEVC with FFmpeg's default tag, hev1.
        output_stream.codec_tag = "hvc1"
    return output_stream


def _transcode_audio_packet(
    packet: "av.Packet[Stream]", output: OutputContainer, output_stream: AudioStream
) -> None:
    for frame in packet.decode():
        if isinstance(frame, av.AudioFrame):
            output.mux(output_stream.encode(frame))
    # demux() ends each stream with an empty packet, which is the signal to flush the encoder.
    if packet.size == 0:
        output.mux(output_stream.encode(None))
