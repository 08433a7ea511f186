// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

/// Logs the whole amount while it keeps a fee, and once frozen answers false without reverting.
contract AwkwardToken {
    event Transfer(address indexed from, address indexed to, uint256 amount);

    string public constant name = "Awkward";
    string public constant symbol = "AWK";
    uint8 public constant decimals = 6;
    mapping(address => uint256) public balanceOf;
    uint256 private immutable feePercent;
    bool private frozen;

    constructor(uint256 feePercent_) {
        feePercent = feePercent_;
        balanceOf[msg.sender] = 1e15;
    }

    function freeze() external {
        frozen = true;
    }

    function transfer(address to, uint256 amount) external returns (bool) {
        if (frozen) return false;
        balanceOf[msg.sender] -= amount;
        balanceOf[to] += amount - (amount * feePercent) / 100;
        emit Transfer(msg.sender, to, amount);
        return true;
    }
}
