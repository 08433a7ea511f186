// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

/// An ERC-20 that can behave like the odd ones in use. It is set up by a call, since code that is
/// placed at a real token's address runs no constructor.
contract Token {
    enum Quirk { None, Silent, False, Fee, Bytes32, Greedy }

    event Transfer(address indexed from, address indexed to, uint256 amount);
    event Approval(address indexed owner, address indexed spender, uint256 amount);

    string private fullName;
    string private ticker;
    uint8 public decimals;
    Quirk private quirk;
    address private faucet;
    uint256 public totalSupply;
    mapping(address => uint256) internal held;
    mapping(address => mapping(address => uint256)) public allowance;

    function setUp(string memory name_, string memory symbol_, uint8 decimals_, Quirk quirk_) external {
        require(faucet == address(0), "already set up");
        (fullName, ticker, decimals, quirk, faucet) = (name_, symbol_, decimals_, quirk_, msg.sender);
        totalSupply = held[faucet] = 10 ** (uint256(decimals_) + 10);
    }

    function name() external view returns (string memory) {
        return spell(fullName);
    }

    function symbol() external view returns (string memory) {
        return spell(ticker);
    }

    function balanceOf(address owner) external view returns (uint256) {
        if (quirk == Quirk.Greedy && held[owner] > 0) assembly { invalid() }
        return held[owner];
    }

    function transfer(address to, uint256 amount) external returns (bool) {
        return transferFrom(msg.sender, to, amount);
    }

    function transferFrom(address from, address to, uint256 amount) public returns (bool) {
        if (quirk == Quirk.False && from != faucet) return false;
        if (from != msg.sender && allowance[from][msg.sender] != type(uint256).max) {
            require(allowance[from][msg.sender] >= amount, "allowance too low");
            allowance[from][msg.sender] -= amount;
        }
        uint256 fee = quirk == Quirk.Fee ? amount / 100 : 0;
        if (fee > 0) move(from, address(this), fee);
        move(from, to, amount - fee);
        return succeed();
    }

    /// Like Ethereum's USDT, a silent token's allowance has to pass through zero.
    function approve(address spender, uint256 amount) external returns (bool) {
        require(quirk != Quirk.Silent || amount == 0 || allowance[msg.sender][spender] == 0);
        allowance[msg.sender][spender] = amount;
        emit Approval(msg.sender, spender, amount);
        return succeed();
    }

    function move(address from, address to, uint256 amount) private {
        require(held[from] >= amount, "balance too low");
        held[from] -= amount;
        held[to] += amount;
        emit Transfer(from, to, amount);
    }

    function succeed() private view returns (bool) {
        if (quirk == Quirk.Silent) assembly { return(0, 0) }
        return true;
    }

    function spell(string memory text) private view returns (string memory) {
        if (quirk != Quirk.Bytes32) return text;
        bytes32 word = bytes32(bytes(text));
        assembly {
            mstore(0, word)
            return(0, 32)
        }
    }
}

contract WrappedCoin is Token {
    receive() external payable {
        deposit();
    }

    function deposit() public payable {
        held[msg.sender] += msg.value;
    }

    function withdraw(uint256 amount) external {
        held[msg.sender] -= amount;
        payable(msg.sender).transfer(amount);
    }
}

/// As much of ERC-721 as a wallet uses. Anyone can mint.
contract Collection {
    event Transfer(address indexed from, address indexed to, uint256 indexed id);

    string public name;
    string public symbol;
    mapping(uint256 => string) public tokenURI;
    mapping(address => uint256) public balanceOf;
    mapping(uint256 => address) private owners;

    constructor(string memory name_, string memory symbol_) {
        (name, symbol) = (name_, symbol_);
    }

    function supportsInterface(bytes4 id) external pure returns (bool) {
        return id == 0x01ffc9a7 || id == 0x80ac58cd || id == 0x5b5e139f;
    }

    function ownerOf(uint256 id) public view returns (address) {
        require(owners[id] != address(0), "no such item");
        return owners[id];
    }

    function mint(address to, uint256 id, string memory uri) external {
        require(owners[id] == address(0), "already minted");
        tokenURI[id] = uri;
        give(address(0), to, id);
    }

    function transferFrom(address from, address to, uint256 id) public {
        require(ownerOf(id) == from && from == msg.sender, "not the owner");
        balanceOf[from] -= 1;
        give(from, to, id);
    }

    function safeTransferFrom(address from, address to, uint256 id) external {
        transferFrom(from, to, id);
        if (to.code.length == 0) return;
        bytes memory data = abi.encodeWithSignature(
            "onERC721Received(address,address,uint256,bytes)", msg.sender, from, id, ""
        );
        (bool success, bytes memory result) = to.call(data);
        require(success && bytes4(result) == bytes4(data), "the recipient cannot hold items");
    }

    function give(address from, address to, uint256 id) private {
        owners[id] = to;
        balanceOf[to] += 1;
        emit Transfer(from, to, id);
    }
}
