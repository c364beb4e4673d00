from ipaddress import IPv6Address, IPv6Network

IPV6_PREFIX_LENGTH = 64


def get_client_network(host: str) -> str:
    """Return the /64 network of an IPv6 host, because one subscriber controls all of it.

    Any other host is its own network. A dual-stack socket reports IPv4 as ::ffff:a.b.c.d.
    """
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
